/** Pairs of colour tokens whose text keeps a contrast of 4.5 on its ground. */
export const tones = {
  info: { text: 'primary', ground: 'primaryTint', stripe: 'primary' },
  neutral: { text: 'text', ground: 'border', stripe: 'textSecondary' },
  success: { text: 'success', ground: 'successTint', stripe: 'success' },
  caution: { text: 'caution', ground: 'cautionTint', stripe: 'cautionBright' },
  error: { text: 'errorDeep', ground: 'errorTint', stripe: 'error' },
} as const;

export type Tone = keyof typeof tones;
