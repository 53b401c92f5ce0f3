export const TONES = {
  neutral: { className: "bg-inset", color: "textSecondary" },
  primary: { className: "bg-primary-subtle", color: "primary" },
  success: { className: "bg-success-subtle", color: "success" },
  warning: { className: "bg-warning-subtle", color: "warning" },
  danger: { className: "bg-danger-subtle", color: "danger" },
  accent: { className: "bg-accent", color: "onAccent" },
  cover: { className: "bg-scrim/70", color: "onCover" },
} as const;

export type Tone = keyof typeof TONES;
