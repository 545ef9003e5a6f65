import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { SignatureCanvasHandle } from '@/services/device/device';
import { hasRealInk } from './realInk';

/** The state of a canvas. `refused` is after an attempt to confirm nothing, or only a dot. */
export function usePad() {
  const canvasRef = useRef<SignatureCanvasHandle>(null);
  const [ink, setInk] = useState<'none' | 'drawn' | 'refused'>('none');

  function onStroke() {
    Keyboard.dismiss();
    setInk('drawn');
  }

  function clear() {
    canvasRef.current?.clear();
    setInk('none');
  }

  /** The drawing stays on the canvas, in case it cannot be saved. */
  async function readPng() {
    const drawing = await canvasRef.current?.read();
    if (drawing && hasRealInk(drawing.strokes)) return drawing.png;
    Keyboard.dismiss();
    setInk('refused');
    return null;
  }

  return { canvasRef, ink, onStroke, clear, readPng };
}
export type Pad = ReturnType<typeof usePad>;
