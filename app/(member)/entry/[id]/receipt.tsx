import type { ReactNode } from 'react';

import { EntryScreen } from '@/components/entries/entry-screen';

export default function ReceiptRoute(): ReactNode {
  return <EntryScreen isReceipt />;
}
