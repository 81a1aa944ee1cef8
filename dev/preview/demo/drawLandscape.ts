const RIDGE_COUNT = 4;

/** Draws hills under a sun whose height depends on `phase`, from 0 to 1. */
export function drawLandscape(canvas: HTMLCanvasElement, hue: number, phase: number): void {
  const { width, height } = canvas;
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The canvas has no 2d context");
  const sky = context.createLinearGradient(0, 0, 0, height * 0.7);
  sky.addColorStop(0, `hsl(${hue} 65% 52%)`);
  sky.addColorStop(1, "hsl(32 95% 76%)");
  context.fillStyle = sky;
  context.fillRect(0, 0, width, height);

  context.fillStyle = "hsl(48 100% 90%)";
  context.beginPath();
  context.arc(width * 0.68, height * (0.45 - phase * 0.25), Math.min(width, height) * 0.1, 0, 2 * Math.PI);
  context.fill();

  for (let ridge = 0; ridge < RIDGE_COUNT; ridge += 1) {
    context.fillStyle = `hsl(${hue + 20} 35% ${52 - ridge * 11}%)`;
    context.beginPath();
    for (let x = 0; x <= width; x += 4) {
      const angle = (x / width) * (5 + ridge) + ridge * 2 + hue;
      context.lineTo(
        x,
        height * (0.55 + ridge * 0.11 + 0.05 * Math.sin(angle) + 0.015 * Math.sin(angle * 3.3)),
      );
    }
    context.lineTo(width, height);
    context.lineTo(0, height);
    context.fill();
  }
}
