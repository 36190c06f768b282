/** Tully has the same colors in both themes. */
export const TULLY_COLORS = {
  shadow: '#0B1220',
  skin: '#8FE0B8',
  skinShade: '#62C99B',
  shell: '#0F9478',
  shellPlate: '#22B495',
  shellRim: '#FFD98A',
  cheek: '#FF9FB0',
  ink: '#10263B',
  highlight: '#FFFFFF',
  pink: '#FF8FA3',
  gold: '#FFD166',
  lavender: '#A5B4FC',
  water: '#7DD3FC',
} as const;
