import { base64 } from '@scure/base';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useImperativeHandle, useRef, useState, type ComponentType, type RefCallback } from 'react';
import { View } from 'react-native';
import type { SignatureViewProps, SignatureViewRef } from 'react-native-signature-canvas';
import { colors } from '@/utils/colors';
import type { Drawing, SignatureCanvasProps } from './device';

/** What we use of react-native-signature-canvas. */
export type Sheet = Pick<
  SignatureViewRef,
  'clearSignature' | 'fromData' | 'getData' | 'readSignature'
>;
export type SheetProps = SignatureViewProps & { ref: RefCallback<Sheet> };

interface Size {
  width: number;
  height: number;
}

const NO_SIZE: Size = { width: 0, height: 0 };
/** About 200 dpi in the note's signature box, whatever the screen's density. */
const LARGEST_PNG: Size = { width: 420, height: 160 };

const SHEET_OPTIONS = {
  imageType: 'image/png',
  trimWhitespace: true,
  // A transparent image would cost a second image, its mask, in the PDF.
  backgroundColor: colors.pad,
  minWidth: 1.4,
  maxWidth: 2.6,
  webviewContainerStyle: { backgroundColor: 'transparent' },
  webStyle: `
    .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas
      { border: 0; box-shadow: none; background: none }
    .m-signature-pad--footer, img { display: none }`,
} satisfies SignatureViewProps;

const scaleToFit = (size: Size, room: Size) =>
  Math.min(1, room.width / size.width, room.height / size.height);

async function smallPng(dataUrl: string): Promise<Uint8Array> {
  const drawn = await ImageManipulator.manipulate(dataUrl).renderAsync();
  const scale = scaleToFit(drawn, LARGEST_PNG);
  const small = await ImageManipulator.manipulate(dataUrl)
    .resize({ width: Math.ceil(drawn.width * scale), height: Math.ceil(drawn.height * scale) })
    .renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
  if (!saved.base64) throw new Error('The signature could not be encoded');
  return base64.decode(saved.base64);
}

/**
 * The library cuts off whatever ink a smaller canvas leaves outside. So a sheet that has been
 * drawn on never shrinks: when the keyboard or a rotation takes its room, it is shown scaled down.
 */
export function signatureCanvasOn(SheetView: ComponentType<SheetProps>) {
  return function SignatureCanvas({ ref, penColor, onStroke }: SignatureCanvasProps) {
    const sheet = useRef<Sheet>(null);
    const strokes = useRef<{ points: Drawing['strokes'][number] }[]>([]);
    const readers = useRef<((dataUrl: string | null) => void)[]>([]);
    const [room, setRoom] = useState(NO_SIZE);
    const [inked, setInked] = useState(NO_SIZE);
    const size = {
      width: Math.max(room.width, inked.width, 1),
      height: Math.max(room.height, inked.height, 1),
    };

    useImperativeHandle(ref, () => ({
      clear() {
        strokes.current = [];
        setInked(NO_SIZE);
        sheet.current?.clearSignature();
      },
      async read() {
        if (inked === NO_SIZE) return null;
        const dataUrl = await new Promise<string | null>((resolve) => {
          readers.current.push(resolve);
          sheet.current?.readSignature();
        });
        if (!dataUrl) return null;
        const png = await smallPng(dataUrl);
        return { png, strokes: strokes.current.map(({ points }) => points) };
      },
    }));

    const answerReaders = (dataUrl: string | null) =>
      readers.current.splice(0).forEach((resolve) => resolve(dataUrl));

    function beginStroke() {
      setInked(size);
      onStroke();
    }

    // iOS may terminate the WebView's process. The page reloads blank, and any pending read is lost.
    function restorePage() {
      sheet.current?.fromData(strokes.current);
      if (readers.current.length > 0) sheet.current?.readSignature();
    }

    return (
      <View
        style={{ flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        <View
          style={{ ...size, position: 'absolute', transform: [{ scale: scaleToFit(size, room) }] }}
        >
          <SheetView
            {...SHEET_OPTIONS}
            ref={(handle) => {
              sheet.current = handle;
            }}
            penColor={penColor}
            onBegin={beginStroke}
            onEnd={() => sheet.current?.getData()}
            onGetData={(json) => (strokes.current = JSON.parse(json))}
            onOK={answerReaders}
            onEmpty={() => answerReaders(null)}
            onLoadEnd={restorePage}
          />
        </View>
      </View>
    );
  };
}
