export type ColorScheme = "light" | "dark";

export type Tone = "accent" | "success" | "danger" | "warning" | "neutral";

export interface ToneColors {
  solid: string;
  onSolid: string;
  fill: string;
  border: string;
  text: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Record<
    "background" | "surface" | "raised" | "pressed" | "border" | "text" | "muted" | "track",
    string
  >;
  tones: Record<Tone, ToneColors>;
}

const SOLIDS = {
  accent: { solid: "#968ff8", onSolid: "#0c0a20" },
  success: { solid: "#4ade80", onSolid: "#03180b" },
  danger: { solid: "#f87171", onSolid: "#1f0405" },
  warning: { solid: "#fbbf24", onSolid: "#1c1302" },
};

export const THEMES: Record<ColorScheme, Theme> = {
  dark: {
    scheme: "dark",
    colors: {
      background: "#111318",
      surface: "#1a1d24",
      raised: "#1e2028",
      pressed: "#363c4a",
      border: "#2b303d",
      text: "#e0e0e6",
      muted: "#9094a0",
      track: "#22262f",
    },
    tones: {
      accent: { ...SOLIDS.accent, fill: "#242439", border: "#4b487c", text: "#c3c1ff" },
      success: { ...SOLIDS.success, fill: "#172c1d", border: "#275d38", text: "#93e0a7" },
      danger: { ...SOLIDS.danger, fill: "#381e1d", border: "#773b3a", text: "#ffb0ac" },
      warning: { ...SOLIDS.warning, fill: "#30250e", border: "#654b09", text: "#f8d17f" },
      neutral: { solid: "#2b303d", onSolid: "#e0e0e6", fill: "#22262f", border: "#2b303d", text: "#e0e0e6" },
    },
  },
  light: {
    scheme: "light",
    colors: {
      background: "#f1f2f7",
      surface: "#ffffff",
      raised: "#f7f8fb",
      pressed: "#edeff4",
      border: "#dadde6",
      text: "#1f2129",
      muted: "#5b5d65",
      track: "#edeff4",
    },
    tones: {
      accent: { ...SOLIDS.accent, fill: "#e4e5ff", border: "#b5b4f4", text: "#5246a7" },
      success: { ...SOLIDS.success, fill: "#d6f0dc", border: "#90cd9f", text: "#006e27" },
      danger: { ...SOLIDS.danger, fill: "#ffdfdc", border: "#f1a5a2", text: "#9a282f" },
      warning: { ...SOLIDS.warning, fill: "#f4e6cc", border: "#d7b878", text: "#7e4c00" },
      neutral: { solid: "#e2e5ed", onSolid: "#1f2129", fill: "#e7e9f0", border: "#dadde6", text: "#1f2129" },
    },
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { small: 8, field: 12, card: 20, sheet: 28, pill: 999 } as const;
export const DURATIONS_MS = { sheet: 350, tab: 260, progress: 250, toast: 4000 } as const;
export const MIN_TOUCH_TARGET = 44;
export const MAX_CONTENT_WIDTH = 640;

/** Android needs one family for each weight. */
export const FONTS = {
  regular: "AtkinsonHyperlegibleNext_400Regular",
  semiBold: "AtkinsonHyperlegibleNext_600SemiBold",
  bold: "AtkinsonHyperlegibleNext_700Bold",
  mono: "AtkinsonHyperlegibleMono_500Medium",
} as const;

/** Japanese, Korean and Chinese glyphs come from a system font, which `fontWeight` selects and the family does not. */
export const FONT_STYLES = {
  regular: { fontFamily: FONTS.regular, fontWeight: "400" },
  semiBold: { fontFamily: FONTS.semiBold, fontWeight: "600" },
  bold: { fontFamily: FONTS.bold, fontWeight: "700" },
  mono: { fontFamily: FONTS.mono, fontWeight: "500" },
} as const;

export const TEXT_VARIANTS = {
  tabTitle: { ...FONT_STYLES.bold, fontSize: 28, lineHeight: 34 },
  headline: { ...FONT_STYLES.bold, fontSize: 24, lineHeight: 30 },
  pageTitle: { ...FONT_STYLES.bold, fontSize: 18, lineHeight: 24 },
  sheetTitle: { ...FONT_STYLES.semiBold, fontSize: 18, lineHeight: 24 },
  title: { ...FONT_STYLES.semiBold, fontSize: 17, lineHeight: 22 },
  row: { ...FONT_STYLES.semiBold, fontSize: 16, lineHeight: 22 },
  body: { ...FONT_STYLES.regular, fontSize: 16, lineHeight: 22 },
  secondary: { ...FONT_STYLES.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { ...FONT_STYLES.semiBold, fontSize: 14, lineHeight: 20 },
  label: { ...FONT_STYLES.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { ...FONT_STYLES.regular, fontSize: 12, lineHeight: 16 },
  chip: { ...FONT_STYLES.semiBold, fontSize: 12, lineHeight: 16 },
  badge: { ...FONT_STYLES.bold, fontSize: 11, lineHeight: 14 },
  mono: { ...FONT_STYLES.mono, fontSize: 16, lineHeight: 24 },
  monoSmall: { ...FONT_STYLES.mono, fontSize: 13, lineHeight: 20 },
} as const;
