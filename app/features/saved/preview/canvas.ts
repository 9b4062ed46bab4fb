/** Previews are drawn at this size and scaled to their tile. */
export const canvas = { width: 160, height: 112 }

export const canvasProps = { width: '100%', height: canvas.height, viewBox: `0 0 ${canvas.width} ${canvas.height}` }
