import { convertMarkdownToScript } from '../speech/articleScript';
import type { Storyboard } from './diagramParts';

export interface Scene {
  heading: string;
  text: string;
  layers: string[];
}

/** Pairs each `##` section of `markdown` with the entry of `diagrams` for its heading. */
export function parseScenes(markdown: string, diagrams: Storyboard['diagrams']): Scene[] {
  return markdown.split(/^(?=## )/m).map(section => {
    const [heading = '', ...paragraphs] = convertMarkdownToScript(section).map(segment => segment.text);
    const layers = diagrams[heading];
    if (!layers) {
      throw new Error(`diagrams has no entry for heading "${heading}"`);
    }
    return { heading, text: paragraphs.join(' '), layers };
  });
}
