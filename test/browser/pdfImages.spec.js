import { templates } from '@chalkbill/core';
import {
  decodeQrCode,
  expect,
  readFirstPagePixels,
  test,
} from '../support/pdfFixtures.js';
import { createSamplePayment } from '../support/sampleDocuments.js';
import { createSampleLogo, createSolidLogo } from '../support/sampleImages.js';

const SCALE = 3;
const LOGO_COLOR = '#ff00ff';
const LOGO_BOX = { width: 190, height: 60 };

const isLogoColor = ([red, green, blue]) =>
  red > 200 && green < 160 && blue > 200;

/** Returns the size in points of the area printed in LOGO_COLOR. */
async function measureLogo(pdf) {
  const { data, width } = await readFirstPagePixels(pdf, SCALE);
  const columns = new Set();
  const rows = new Set();
  for (let index = 0; index < data.length / 4; index += 1) {
    if (isLogoColor(data.subarray(index * 4, index * 4 + 3))) {
      columns.add(index % width);
      rows.add(Math.floor(index / width));
    }
  }
  return { width: columns.size / SCALE, height: rows.size / SCALE };
}

const LOGOS = {
  'a 4000×3000 photo': {
    width: 4000,
    height: 3000,
    mimeType: 'image/jpeg',
    color: LOGO_COLOR,
  },
  'a 1500×100 banner': {
    width: 1500,
    height: 100,
    mimeType: 'image/png',
    color: LOGO_COLOR,
  },
  'a transparent PNG': {
    width: 512,
    height: 512,
    mimeType: 'image/png',
    color: `${LOGO_COLOR}80`,
  },
};

for (const [name, image] of Object.entries(LOGOS)) {
  test(`${name} keeps its proportions in a bounded box`, async ({
    exportPdf,
  }) => {
    const pdf = await exportPdf({}, { media: [createSolidLogo(image)] });

    const { width, height } = await measureLogo(pdf);

    const expectedHeight = (width * image.height) / image.width;
    expect(Math.abs(height - expectedHeight)).toBeLessThan(1);
    expect(width).toBeGreaterThan(50);
    expect(width).toBeLessThan(LOGO_BOX.width + 1);
    expect(height).toBeLessThan(LOGO_BOX.height + 1);
  });

  test(`${name} leaves the Mobile PDF smaller`, async ({ exportPdf }) => {
    const media = [createSolidLogo(image)];

    const print = await exportPdf({}, { media });
    const mobile = await exportPdf({}, { media, format: 'mobile' });

    expect(mobile.byteCount).toBeLessThan(0.7 * print.byteCount);
  });
}

test('a missing logo prints the same page as no logo', async ({
  exportPdf,
}) => {
  const media = [createSampleLogo()];

  const missing = await exportPdf(
    { businessSnapshot: { logoId: 'deleted' } },
    { media },
  );
  const none = await exportPdf(
    { businessSnapshot: { logoId: null } },
    { media },
  );

  expect(missing.pages).toEqual(none.pages);
  expect(
    Buffer.from(missing.base64, 'base64').includes('/Subtype /Image'),
  ).toBe(false);
});

for (const { id: templateId, name } of templates) {
  test(`${name} prints a SEPA code that holds the balance`, async ({
    exportPdf,
  }) => {
    const pdf = await exportPdf(
      {
        templateId,
        currency: 'EUR',
        activity: [createSamplePayment(1950, { currency: 'EUR' })],
        businessSnapshot: {
          name: 'Müller\n& Söhne',
          iban: 'DE89370400440532013000',
        },
      },
      { locale: 'de-DE' },
    );

    expect(await decodeQrCode(pdf)).toBe(
      'BCD\n002\n1\nSCT\n\nMüller & Söhne\nDE89370400440532013000\nEUR100.50\n\n\nINV-0007',
    );
  });
}

for (const format of ['letter', 'mobile']) {
  test(`the payment link decodes from the ${format} page`, async ({
    exportPdf,
  }) => {
    const paymentLink = 'https://pay.example/alder?job=7&via=qr';

    const pdf = await exportPdf(
      { businessSnapshot: { paymentLink } },
      { format },
    );

    expect(await decodeQrCode(pdf)).toBe(paymentLink);
  });
}
