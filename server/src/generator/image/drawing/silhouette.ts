/** SVG paths on the 512-unit grid of Game Icons: the union of `shapes` minus `holes`. */
export interface Silhouette {
  shapes: string[];
  holes?: string[];
}

export function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}
