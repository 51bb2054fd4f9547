export const servicePalette = [
  {name: 'pink', hex: '#EC4899', tint: '#FCE5F1', text: '#9D174D'},
  {name: 'red', hex: '#DC2626', tint: '#FAE1E1', text: '#991B1B'},
  {name: 'orange', hex: '#F97316', tint: '#FEEBDE', text: '#9A3412'},
  {name: 'gold', hex: '#EAB308', tint: '#FCF4DC', text: '#713F12'},
  {name: 'lime', hex: '#84CC16', tint: '#EEF8DE', text: '#3F6212'},
  {name: 'green', hex: '#15803D', tint: '#DEEDE4', text: '#14532D'},
  {name: 'teal', hex: '#14B8A6', tint: '#DEF5F3', text: '#115E59'},
  {name: 'sky', hex: '#38BDF8', tint: '#E3F6FE', text: '#075985'},
  {name: 'blue', hex: '#1D4ED8', tint: '#DFE6FA', text: '#1E3A8A'},
  {name: 'violet', hex: '#A970F7', tint: '#F3EBFE', text: '#5B21B6'},
  {name: 'brown', hex: '#8B5E3C', tint: '#EFE8E4', text: '#5C3A1E'},
  {name: 'slate', hex: '#64748B', tint: '#E9ECEF', text: '#334155'},
] as const;

export type ServiceColor = (typeof servicePalette)[number];

/** A colour that this release does not know is shown as slate. */
export function getServiceColor(colorHex: string): ServiceColor {
  return servicePalette.find(({hex}) => hex === colorHex) ?? servicePalette[11];
}
