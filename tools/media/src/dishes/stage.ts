import type { Canvas } from './engine/canvas';
import type { Scene } from './scene/scene';
import type { Utensil } from './tableware/cutlery';
import type { Theme } from './tableware/themes';
import type { ViewName } from './views';

/** What a form draws, and what it draws with. */
export interface Stage {
  canvas: Canvas;
  scene: Scene;
  theme: Theme;
}

/** One way of serving a dish. */
export interface Presentation {
  view: ViewName;
  utensil?: Utensil;
  /** Draws the vessel and the food. */
  draw: (stage: Stage) => void;
}
