/** Length limits count code points, so that an emoji is one character and not two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
