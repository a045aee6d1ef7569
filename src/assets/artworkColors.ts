/** The palette of the logo and the illustrations, which is the same in both themes. */
export const artworkColors = {
  deepBlue: '#1D4FD7',
  brandBlue: '#2463EB',
  blue: '#3B82F6',
  lightBlue: '#61A6FA',
  paleBlue: '#A9C8FD',
  paper: '#FFFFFF',
  paperEdge: '#C9DBFB',
  textLine: '#DCE4EF',
} as const;
