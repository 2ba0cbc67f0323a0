/** A boiler on a tiled wall, larger than a photo may be so that it has to be resized. */
export function samplePicture(): OffscreenCanvas {
  const canvas = new OffscreenCanvas(2800, 2100);
  const pen = canvas.getContext('2d')!;
  pen.scale(7, 7);

  function block(
    colour: string,
    x: number,
    y: number,
    width: number,
    height: number,
    radius = 0,
  ) {
    pen.fillStyle = colour;
    pen.beginPath();
    pen.roundRect(x, y, width, height, radius);
    pen.fill();
  }

  const tile = `hsl(${Math.random() * 360} 22% 68%)`;
  block('#e8e4dc', 0, 0, 400, 300);
  for (let index = 0; index < 48; index++) {
    block(
      tile,
      (index % 8) * 50 + 1,
      Math.floor(index / 8) * 50 + 1,
      48,
      48,
      2,
    );
  }
  for (const x of [160, 180, 200, 220, 240]) {
    block('#b8703a', x - 4, 220, 8, 80);
  }
  block('#d9dde2', 182, 0, 36, 50);
  block('#fafafa', 135, 40, 130, 190, 10);
  block('#27303c', 150, 185, 100, 30, 5);
  pen.fillStyle = '#7fd4ff';
  pen.font = '14px monospace';
  pen.textAlign = 'center';
  pen.fillText(new Date().toLocaleTimeString('en-GB'), 200, 205);
  return canvas;
}
