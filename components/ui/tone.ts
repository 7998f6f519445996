/** A theme colour that also has a translucent fill, `<tone>Fill`. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';
