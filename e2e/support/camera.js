import bwipjs from 'bwip-js';

/** Runs in the page: the camera becomes a canvas, which the app's real decoder has to read. */
export function installCanvasCamera({ isRefused }) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
  const pen = canvas.getContext('2d');
  let picture = null;

  function paint() {
    pen.fillStyle = '#d9cfc0';
    pen.fillRect(0, 0, canvas.width, canvas.height);
    if (picture)
      pen.drawImage(
        picture,
        Math.round((canvas.width - picture.width) / 2),
        Math.round((canvas.height - picture.height) / 2),
      );
  }

  window.holdUp = async (src) => {
    const image = src && Object.assign(new Image(), { src });
    await image?.decode();
    picture = image;
  };
  if (!navigator.mediaDevices) return;
  navigator.mediaDevices.getUserMedia = async () => {
    if (isRefused) throw new DOMException('Permission denied', 'NotAllowedError');
    return canvas.captureStream(10);
  };
  setInterval(paint, 100);
}

export async function barcodePicture(text, bcid = 'ean13') {
  const png = await bwipjs.toBuffer({
    bcid,
    text,
    scale: 3,
    includetext: true,
    padding: 12,
    backgroundcolor: 'ffffff',
  });
  return `data:image/png;base64,${png.toString('base64')}`;
}
