import { useEffect, useRef, type ReactElement } from 'react';
import type { DesktopFrame, RdpConnection } from '@/services/rdp-client';

function drawFrame(canvas: HTMLCanvasElement, { width, height, patches }: DesktopFrame): void {
  // Assigning a size clears the canvas, even when it is unchanged.
  if (canvas.width !== width || canvas.height !== height) {
    Object.assign(canvas, { width, height });
  }
  for (const patch of patches) {
    const image = new ImageData(new Uint8ClampedArray(patch.pixels), patch.width, patch.height);
    canvas.getContext('2d')?.putImageData(image, patch.x, patch.y);
  }
}

interface FrameCanvasProps {
  connection: RdpConnection;
  isPaused: boolean;
}

/** Shows the real engine's pixels. The parent gives each connection its own canvas, with a key. */
export function FrameCanvas({ connection, isPaused }: FrameCanvasProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const readLoopRef = useRef(Promise.resolve());

  useEffect(() => {
    let isStopped = isPaused;
    // Only one readFrame may be pending, so a loop starts after its predecessor has ended.
    readLoopRef.current = readLoopRef.current.then(async () => {
      while (!isStopped) {
        const frame = await connection.readFrame();
        if (!frame || !canvasRef.current) {
          return;
        }
        drawFrame(canvasRef.current, frame);
        await new Promise(requestAnimationFrame);
      }
    });
    return () => {
      isStopped = true;
    };
  }, [connection, isPaused]);

  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
