// A browser draws SVG itself, and a month has too many rings to wrap each in a component.
export const [Svg, Path, Rect, Text] = ['svg', 'path', 'rect', 'text'];
