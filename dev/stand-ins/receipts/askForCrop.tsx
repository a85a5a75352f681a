import type { CropLabels, PhotoSize } from '@hourwell/mobile/src/services/receipts';
import { useState } from 'react';
import { createRoot } from 'react-dom/client';

const SIDES = ['Top', 'Right', 'Bottom', 'Left'] as const;

/** The percentage cut from each side. */
type Margins = Record<(typeof SIDES)[number], number>;

function CropDialog({
  uri,
  labels,
  onEnd,
}: {
  uri: string;
  labels: CropLabels;
  onEnd(margins: Margins | null): void;
}) {
  const [margins, setMargins] = useState<Margins>({ Top: 0, Right: 0, Bottom: 0, Left: 0 });
  const clipPath = `inset(${SIDES.map((side) => `${margins[side]}%`).join(' ')})`;
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      aria-label={labels.title}
      onCancel={() => onEnd(null)}
      style={{ display: 'grid', gap: 8, border: 0, borderRadius: 16, font: '14px system-ui' }}
    >
      <img
        src={uri}
        alt=""
        style={{ maxWidth: '100%', maxHeight: '50vh', justifySelf: 'center', clipPath }}
      />
      {SIDES.map((side) => (
        <label key={side} style={{ display: 'flex', justifyContent: 'space-between' }}>
          {side}
          <input
            type="range"
            max={45}
            value={margins[side]}
            onChange={({ target }) => setMargins({ ...margins, [side]: target.valueAsNumber })}
          />
        </label>
      ))}
      <button onClick={() => onEnd(margins)}>{labels.done}</button>
      <button onClick={() => onEnd(null)}>{labels.cancel}</button>
    </dialog>
  );
}

export async function askForCrop(
  canvas: HTMLCanvasElement,
  labels: CropLabels,
): Promise<(PhotoSize & { x: number; y: number }) | null> {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  const margins = await new Promise<Margins | null>((resolve) =>
    root.render(<CropDialog uri={canvas.toDataURL('image/jpeg')} labels={labels} onEnd={resolve} />),
  );
  root.unmount();
  host.remove();
  if (!margins) return null;

  const across = (percent: number) => Math.round((canvas.width * percent) / 100);
  const down = (percent: number) => Math.round((canvas.height * percent) / 100);
  const { Top, Right, Bottom, Left } = margins;
  return {
    x: across(Left),
    y: down(Top),
    width: across(100 - Left - Right),
    height: down(100 - Top - Bottom),
  };
}
