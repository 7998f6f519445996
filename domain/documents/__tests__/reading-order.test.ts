import { joinTextRuns, type TextRun } from '../reading-order';

function createRow(leftText: string, rightText: string, rightOffset = 300): TextRun[] {
  return [
    { text: leftText, left: 0, width: 200, fontSize: 10, endsLine: false },
    { text: ' ', left: 200, width: rightOffset - 200, fontSize: 0, endsLine: false },
    { text: rightText, left: rightOffset, width: 200, fontSize: 10, endsLine: true },
  ];
}

it('separates columns whose rows would split a hyphenated word', () => {
  const runs = [...createRow('Verant-', 'Zäu-'), ...createRow('wortung', 'mung')];

  expect(joinTextRuns(runs)).toBe('Verant-\nwortung\nZäu-\nmung');
});

it('keeps the rows of a table', () => {
  const runs = [...createRow('Trail', '25 €'), ...createRow('Reining', '30 €')];

  expect(joinTextRuns(runs)).toBe('Trail 25 €\nReining 30 €\n');
});

it('does not take a space after a hyphen for a gap between columns', () => {
  expect(joinTextRuns(createRow('Start-', 'und Ziel', 203))).toBe('Start- und Ziel\n');
});
