import type { ReactElement } from 'react';

import { updateControls } from './previewControls';

const FONT_SCALES = [1, 1.5, 2];

export function TextSizeControl({ fontScale }: { fontScale: number }): ReactElement {
  return (
    <fieldset>
      <legend>Text size</legend>
      <select
        aria-label="Text size"
        value={fontScale}
        onChange={event => void updateControls({ fontScale: Number(event.target.value) })}
      >
        {FONT_SCALES.map(value => (
          <option key={value} value={value}>
            {value * 100} %
          </option>
        ))}
      </select>
    </fieldset>
  );
}
