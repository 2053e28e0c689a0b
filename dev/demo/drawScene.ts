const SKY_COLORS = ['#BFDDF5', '#F8D9B0', '#D5E6F2', '#F3E4C4'];

const SUBJECTS = [
  // A hand pump on its apron.
  '<ellipse cx="600" cy="760" rx="230" ry="44" fill="#C9CDD3"/><rect x="560" y="440" width="70" height="320" rx="12" fill="#52617A"/><path d="M470 470 760 370M620 560h90v50" fill="none" stroke="#52617A" stroke-width="34" stroke-linecap="round"/><path d="M672 670h80l-10 84h-60z" fill="#E8B23C"/>',
  // Rows of seedlings.
  [260, 430, 600, 770, 940]
    .map(
      x =>
        `<path d="M${x} 800V690" stroke="#4C7A3F" stroke-width="14"/><path d="M${x} 720q-80-10-70-80 70 10 70 80m0-20q70-20 66-90-66 20-66 90" fill="#5E9B4C"/>`,
    )
    .join(''),
  // A latrine block.
  '<rect x="380" y="470" width="440" height="290" fill="#EFE6D6"/><path d="m340 480 40-80h440l40 80z" fill="#7A8AA0"/><path d="M430 560h90v200h-90zm125 0h90v200h-90zm125 0h90v200h-90z" fill="#3F7CC4"/>',
];

/** An SVG picture that stands in for a field photo. */
export function drawScene(sceneIndex: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <rect width="1200" height="900" fill="${SKY_COLORS[sceneIndex % SKY_COLORS.length]}"/>
    <circle cx="${220 + ((sceneIndex * 310) % 760)}" cy="180" r="80" fill="#FFF6D6"/>
    <path d="M0 520q260-170 560-20t640-70v470H0z" fill="#8DB07C"/>
    <path d="M0 660q600-90 1200 0v240H0z" fill="#C49A6C"/>
    ${SUBJECTS[sceneIndex % SUBJECTS.length]}
  </svg>`;
}
