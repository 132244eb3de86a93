export const colors = {
  primary: '#5B45E0',
  primaryTint: '#EEF2FF',
  progress: '#8B77FF',
  gradientEnd: '#1F6F8B',
  page: '#F7F9FF',
  card: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#64748B',
  text: '#0F172A',
  secondaryText: '#475569',
  onPrimary: '#FFFFFF',
};

export const tones = {
  neutral: { color: colors.secondaryText, backgroundColor: '#F1F5F9' },
  primary: { color: colors.primary, backgroundColor: colors.primaryTint },
  success: { color: '#065F46', backgroundColor: '#D1FAE5' },
  warning: { color: '#92400E', backgroundColor: '#FEF3C7' },
  error: { color: '#991B1B', backgroundColor: '#FEE2E2' },
  info: { color: '#1E40AF', backgroundColor: '#DBEAFE' },
};

export const spacing = { tiny: 4, small: 8, medium: 12, large: 16 };
export const radii = { card: 12, form: 20, pill: 999 };
export const sizes = { touchTarget: 48, choiceChip: 56, maxContentWidth: 720 };

export const typography = {
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 18, fontWeight: '700' },
  cardTitle: { fontSize: 16, fontWeight: '600' },
  choice: { fontSize: 16, fontWeight: '500' },
  body: { fontSize: 16 },
  label: { fontSize: 14, fontWeight: '600' },
  caption: { fontSize: 13 },
  badge: { fontSize: 13, fontWeight: '600' },
};
