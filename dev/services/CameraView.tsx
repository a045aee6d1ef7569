import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { CameraViewProps } from '../../src/services/types';
import { getSwitch, subscribeToSwitches } from '../deviceSwitches';
import { writeJpeg } from './imageCompressor';
import { loadPdf, renderPdfPage } from './pdfRendering';
import sampleLettersUrl from './sampleLetters.pdf?url';

const PHOTO_WIDTH = 2250;
const PHOTO_HEIGHT = 3000;
const LETTER_WIDTH = 1780;
const LETTER_ANGLE_RADIANS = -0.02;
const CANVAS_STYLE = {
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** Selects the sample page. The first two pages are a QR-bill and its payment part. */
let photoCount = 0;

async function drawSamplePage(canvas: HTMLCanvasElement) {
  const pdf = await loadPdf(sampleLettersUrl);
  const letter = await renderPdfPage(
    pdf,
    (photoCount % pdf.numPages) + 1,
    LETTER_WIDTH,
  );
  await pdf.destroy();

  const context = canvas.getContext('2d')!;
  context.reset();
  context.fillStyle = '#3b342c';
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  context.translate(PHOTO_WIDTH / 2, PHOTO_HEIGHT / 2);
  context.rotate(LETTER_ANGLE_RADIANS);
  context.globalAlpha = 0.95;
  context.drawImage(letter, -letter.width / 2, -letter.height / 2);
}

/** Shows a sample letter on a table, and the next sample page after each photo. */
export function CameraView({
  ref,
  isTorchOn,
  style,
  onReady,
  onInterruptionChange,
  onUnavailable,
}: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const filter = isTorchOn ? 'brightness(1.25)' : 'none';

  useEffect(() => {
    if (getSwitch('camera') === 'missing') {
      onUnavailable();
    } else {
      drawSamplePage(canvasRef.current!).then(
        () => onReady({ hasTorch: true }),
        onUnavailable,
      );
    }
  }, [onReady, onUnavailable]);

  useEffect(() => {
    const reportInterruption = () =>
      onInterruptionChange(getSwitch('camera') === 'interrupted');
    reportInterruption();
    return subscribeToSwitches(reportInterruption);
  }, [onInterruptionChange]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const canvas = canvasRef.current!;
      const photo = await writeJpeg(canvas, 1, 92);
      photoCount += 1;
      await drawSamplePage(canvas);
      return photo.path;
    },
  }));

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        width={PHOTO_WIDTH}
        height={PHOTO_HEIGHT}
        style={{ ...CANVAS_STYLE, filter }}
      />
    </View>
  );
}
