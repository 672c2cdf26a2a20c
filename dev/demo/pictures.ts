import sharp from 'sharp';

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({length: count}, (_, index) => draw(index)).join('');

const pine = (
  x: number,
  y: number,
  size: number,
  colour: string,
  lean = 0,
): string => `
  <g transform="translate(${x} ${y}) rotate(${lean}) scale(${size})">
    <rect x="-3" y="-40" width="6" height="40" fill="#5b4130"/>
    <path d="M0-130 17-92H9L25-60H14L32-28H-32L-14-60H-25L-9-92H-17Z" fill="${colour}"/>
  </g>`;

const cone = (x: number, y: number): string => `
  <g transform="translate(${x} ${y})">
    <path d="M-5-70H5L22 0H32V8H-32V0H-22Z" fill="#f26a1b"/>
    <path d="M-11-46H11L15-28H-15Z" fill="#fff"/>
  </g>`;

const logEnd = (x: number, y: number): string => `
  <circle cx="${x}" cy="${y}" r="40" fill="#e0b880" stroke="#5b4130" stroke-width="7"/>
  ${repeat(3, ring => `<circle cx="${x}" cy="${y}" r="${7 + ring * 10}" fill="none" stroke="#b98c55" stroke-width="2"/>`)}`;

const FOREST = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8fbde0"/><stop offset="0.5" stop-color="#eaf1f2"/></linearGradient>
  <rect width="960" height="720" fill="url(#sky)"/>
  <path d="M0 270Q200 150 430 250T960 200V720H0Z" fill="#86a79b"/>
  ${repeat(25, index => pine(index * 40, 365 + ((index * 7) % 15), 0.9 + ((index * 5) % 4) / 10, '#4c7a62'))}
  <path d="M0 370Q480 335 960 375V720H0Z" fill="#75804c"/>
  ${repeat(12, index => pine(20 + index * 85, 410 + ((index * 11) % 20), 1.2 + ((index * 3) % 5) / 10, '#2c5a43'))}`;

const CLEARING = '<path d="M0 470Q480 420 960 480V720H0Z" fill="#a98d68"/>';

const SCENES = {
  washout: `
    <path d="M450 400H520Q600 540 880 720H110Q400 540 450 400Z" fill="#b5aa98"/>
    <path d="M640 540 540 560 565 590 470 620 530 655 490 690 600 720H960V600Z" fill="#5d4029"/>
    <path d="M570 615Q700 610 960 665V710Q720 680 570 615Z" fill="#9c8f6c"/>
    ${cone(470, 550)}${cone(400, 620)}${cone(410, 705)}`,
  hungTree: `
    <path d="M470 420H510L640 720H330Z" fill="#a98d68"/>
    ${pine(740, 640, 4.4, '#234c38')}${pine(220, 630, 5.2, '#7a6a3c', 48)}
    <path d="M0 620Q480 700 960 630" fill="none" stroke="#fff" stroke-width="16"/>
    <path d="M0 620Q480 700 960 630" fill="none" stroke="#d42a2a" stroke-width="16" stroke-dasharray="36"/>`,
  logStack: `${CLEARING}
    ${repeat(4, row => repeat(7 - row, index => logEnd(130 + row * 43 + index * 86, 590 - row * 74)))}
    ${logEnd(830, 650)}`,
  oilLeak: `${CLEARING}
    <rect x="130" y="530" width="380" height="90" rx="45" fill="#2d3033"/>
    ${repeat(5, index => `<circle cx="${180 + index * 70}" cy="575" r="25" fill="#666c70"/>`)}
    <path d="M140 525V420H310V320H430L480 430V525Z" fill="#eeb019"/>
    <path d="M330 340H418L455 425H330Z" fill="#bfdbe6"/>
    <path d="M480 480 640 220 810 360" fill="none" stroke="#d89a0c" stroke-width="38" stroke-linejoin="round"/>
    <path d="M775 480Q735 410 810 370 885 410 845 480M545 400Q640 400 650 260" fill="none" stroke="#2d3033" stroke-width="12"/>
    ${repeat(4, index => `<ellipse cx="605" cy="${420 + index * 55}" rx="5" ry="10" fill="#1c1710"/>`)}
    <ellipse cx="610" cy="650" rx="105" ry="22" fill="#1c1710"/>`,
};
export type Scene = keyof typeof SCENES;

async function render(
  [width, height]: [number, number],
  shapes: string,
  format: 'jpeg' | 'png',
): Promise<Blob> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`;
  const bytes = await sharp(Buffer.from(svg)).toFormat(format).toBuffer();
  return new Blob([new Uint8Array(bytes)], {type: `image/${format}`});
}

export function drawScene(scene: Scene): Promise<Blob> {
  return render([960, 720], FOREST + SCENES[scene], 'jpeg');
}

/** A scrawl with one loop for each letter of the name. */
export function drawSignature(name: string): Promise<Blob> {
  const loops = repeat(name.length, index => {
    const height = 30 + ((name.charCodeAt(index) * 37) % 90);
    return `c44 -${height} -20 -${height} 28 -1`;
  });
  return render(
    [480, 180],
    `<rect width="480" height="180" fill="#fff"/>
     <path d="M45 135${loops}" fill="none" stroke="#14181f" stroke-width="3" stroke-linejoin="round"/>`,
    'png',
  );
}
