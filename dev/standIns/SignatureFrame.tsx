import { useEffect, useImperativeHandle, useRef } from 'react';
import page from 'react-native-signature-canvas/h5/html';
import application from 'react-native-signature-canvas/h5/js/app';
import signaturePad from 'react-native-signature-canvas/h5/js/signature_pad';
import type { Sheet, SheetProps } from '@/services/device/signatureCanvas';

const BRIDGE = 'window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data) };';

/** What the library puts in its page's blanks when a prop is left out. */
const LIBRARY_DEFAULTS = {
  autoClear: false,
  dataURL: '""',
  dotSize: 'null',
  minDistance: 5,
  orientation: false,
};

/** react-native-signature-canvas's own page, in an iframe instead of a WebView. */
export function SignatureFrame(props: SheetProps) {
  const { ref, webStyle, onBegin, onEnd, onEmpty, onGetData, onOK, onLoadEnd, ...options } = props;
  const frame = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => {
    const sheet = () => frame.current?.contentWindow as (Window & Sheet) | undefined;
    return {
      clearSignature: () => sheet()?.clearSignature(),
      fromData: (strokes) => sheet()?.fromData(structuredClone(strokes)),
      getData: () => sheet()?.getData(),
      readSignature: () => sheet()?.readSignature(),
    };
  });

  useEffect(() => {
    function receive({ source, data }: MessageEvent<string>) {
      if (source !== frame.current?.contentWindow) return;
      if (data === 'BEGIN') onBegin?.();
      else if (data === 'END') onEnd?.();
      else if (data === 'EMPTY') onEmpty?.();
      else if (data.startsWith('[')) onGetData?.(data);
      else if (data.startsWith('data:')) onOK?.(data);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  });

  const values: Record<string, unknown> = { ...LIBRARY_DEFAULTS, ...options, style: webStyle };
  const html = page(BRIDGE + signaturePad + application).replace(/<%(\w+)%>/g, (_blank, name) =>
    String(values[name] ?? '""'),
  );
  return (
    <iframe
      ref={frame}
      title="Signature canvas"
      srcDoc={html}
      onLoad={onLoadEnd}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
