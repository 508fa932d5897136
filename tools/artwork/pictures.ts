const SAGE = '#758C71';
const CREAM = '#FCF9F1';

const svg = (viewBox: string, body: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;

/** A vase 44 wide and 60 high, around the origin. */
const VASE =
  'M-10-30h20a2 2 0 0 1 1.7 3C9-23 7.5-20 7.5-16.5C7.5-9 22-6 22 9C22 18 16.5 25 12 28.8Q10.6 30 8.5 30h-17Q-10.6 30-12 28.8C-16.5 25-22 18-22 9C-22-6-7.5-9-7.5-16.5C-7.5-20-9-23-11.7-27a2 2 0 0 1 1.7-3z';
const VASE_BAND = 'M-24 4.5q24 9 48 0M-24 12q24 9 48 0';

const vase = (fill: string) => `
  <mask id="bands"><path d="${VASE}" fill="#fff"/>
    <path d="${VASE_BAND}" fill="none" stroke="#000" stroke-width="2.6"/></mask>
  <path d="${VASE}" fill="${fill}" mask="url(#bands)"/>`;

const sparkle = (x: number, y: number, size: number, fill: string) =>
  `<path transform="translate(${x} ${y}) scale(${size})" fill="${fill}"
     d="M0-1Q.14-.14 1 0Q.14.14 0 1Q-.14.14-1 0Q-.14-.14 0-1z"/>`;

/** The vase inside framing corners, 100 wide, around the origin. */
function mark(colour: string): string {
  const corners = [0, 90, 180, 270].map(
    (turn) => `<path transform="rotate(${turn})" d="M-46-24v-12a10 10 0 0 1 10-10h12"/>`,
  );
  return `${vase(colour)}
    <g fill="none" stroke="${colour}" stroke-width="6" stroke-linecap="round">${corners.join('')}</g>`;
}

const tile = (side: number, radius: number) =>
  svg(
    `${-side / 2} ${-side / 2} ${side} ${side}`,
    `<rect x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}" rx="${radius}" fill="${SAGE}"/>
     ${mark(CREAM)}`,
  );

// Android masks all but a circle of 61% of the width, and the mark's corners lie 61 from its centre.
const launcherLayer = (colour: string) => svg('-108 -108 216 216', mark(colour));

const emptyLibrary = svg(
  '0 0 200 160',
  `<filter id="soft" x="-30%" y="-30%" width="160%" height="170%">
     <feDropShadow dy="3" stdDeviation="3.5" flood-color="#3C4A3A" flood-opacity=".16"/></filter>
   <clipPath id="photo"><rect x="-37" y="-45" width="74" height="90" rx="4"/></clipPath>
   <ellipse cx="100" cy="82" rx="76" ry="72" fill="#E9EDE8"/>
   <g transform="translate(59 88) rotate(-8)">
     <rect x="-41" y="-49" width="82" height="98" rx="7" fill="${CREAM}" filter="url(#soft)"/>
     <g clip-path="url(#photo)">
       <rect x="-37" y="-45" width="74" height="90" fill="#C9D4C5"/>
       <path d="M-31-39h24v28h-24z" fill="${CREAM}"/>
       <path d="M-19-39v28M-31-25h24" stroke="#C9D4C5" stroke-width="1.8"/>
       <rect x="-37" y="19" width="74" height="26" fill="#D9C3A5"/>
       <path d="M-28 16Q-37 6-34-4Q-27 3-28 16Q-27 4-20 0Q-19 10-28 16" fill="${SAGE}"/>
       <path d="M-34 15h12l-2 12h-8z" fill="#C5875C"/>
       <path transform="translate(3 10) scale(.74)" d="${VASE}" fill="#fff" fill-opacity=".6"
         stroke="${SAGE}" stroke-width="1.9" stroke-dasharray="3.5 4" stroke-linecap="round"/>
     </g>
   </g>
   <g transform="translate(139 94)">
     <rect x="-44" y="-44" width="88" height="88" rx="9" fill="#fff" filter="url(#soft)"/>
     <ellipse cy="32" rx="16" ry="2.8" fill="#E1E6DF"/>
     <g transform="translate(0 -3) rotate(4) scale(.95)">${vase(SAGE)}</g>
   </g>
   <g fill="none" stroke="${SAGE}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
     <path d="M70 31C85 12 115 14 130 37" stroke-dasharray=".1 5.5"/>
     <path d="M124.5 38.5l7.5 2.5l1.5-8"/>
   </g>
   ${sparkle(178, 34, 9, '#D9B36C')}${sparkle(165, 22, 4.5, SAGE)}`,
);

export const PICTURES = [
  // The App Store refuses an icon with an alpha channel.
  { name: 'icon', width: 1024, drawing: tile(152, 0), opaque: true },
  { name: 'adaptive-icon', width: 1024, drawing: launcherLayer(CREAM) },
  { name: 'monochrome-icon', width: 1024, drawing: launcherLayer('#fff') },
  { name: 'splash', width: 600, drawing: svg('-52 -52 104 104', mark(SAGE)) },
  { name: 'favicon', width: 96, drawing: tile(124, 26) },
  { name: 'empty-library', width: 600, drawing: emptyLibrary },
];
