/** Returns a short MP4 file, recorded from a canvas in `page`. */
export async function recordVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const context = canvas.getContext('2d');
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: 'video/mp4',
    });
    const recording = new Promise(resolve => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
      context.fillRect(frameIndex, frameIndex, 10, 10);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    return [...new Uint8Array(await (await recording).arrayBuffer())];
  });
  return Buffer.from(bytes);
}
