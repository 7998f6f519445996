import { expect, type Locator } from '@playwright/test';

import type { DownloadMode } from '@/dev/preview/adapters/simulated-downloads';

import type { AppDriver } from './app-driver';

/** Operates one document's card in the list. */
export class DocumentCardDriver {
  readonly card: Locator;

  constructor(
    private readonly app: AppDriver,
    documentId: string,
  ) {
    this.card = app.page.getByTestId(`document-${documentId}`);
  }

  pressAction(action: 'download' | 'update' | 'retry' | 'remove'): Promise<void> {
    return this.card
      .getByRole('button', { name: this.app.t(`documents.actions.${action}`) })
      .click();
  }

  async downloadDocument(): Promise<void> {
    await this.pressAction('download');
    await expect(this.card).toContainText(this.app.t('documents.status.stored'));
  }

  openDocument(): Promise<void> {
    return this.card.getByRole('link').click();
  }
}

export async function expectDrawnPage({ page }: AppDriver, pageNumber: number): Promise<void> {
  const canvas = page.getByRole('img', { name: `PDF page ${pageNumber}`, exact: true });
  await expect(canvas).toHaveAttribute('aria-busy', 'false');
  await expect(canvas).toBeInViewport({ ratio: 0.4 });
}

export async function setDownloadMode({ controls }: AppDriver, mode: DownloadMode): Promise<void> {
  await controls.getByLabel('Downloads').selectOption(mode);
}
