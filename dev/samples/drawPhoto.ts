export async function drawPhoto(
  fileName: string,
  skyColor: string,
  hillColor: string,
): Promise<File> {
  const canvas = new OffscreenCanvas(400, 300);
  const drawing = canvas.getContext('2d');
  if (!drawing) throw new Error('The 2D canvas context is unavailable');
  const shapes = [
    [skyColor, 'M0 0h400v300H0z'],
    ['#FFF6D8', 'M270 50h50v50h-50z'],
    [hillColor, 'M0 300v-70l120-120 110 110 60-50 110 90v40z'],
  ] as const;
  for (const [color, path] of shapes) {
    drawing.fillStyle = color;
    drawing.fill(new Path2D(path));
  }
  return new File([await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })], fileName, {
    type: 'image/jpeg',
  });
}
