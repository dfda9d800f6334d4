import './BrowserBarcodeScanner.css';

import type { FormEvent } from 'react';

import type { BarcodeScannerProps } from '../../../src/services/BarcodeScanner';

/** Draws a badge instead of the camera image. A code submitted in its field is one read. */
export function BrowserBarcodeScanner({ isTorchOn, onCodeRead }: BarcodeScannerProps) {
  function handleSubmit(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    onCodeRead(String(new FormData(event.currentTarget).get('code')));
  }

  return (
    <form className={`barcode-scanner ${isTorchOn ? 'torch' : ''}`} onSubmit={handleSubmit}>
      <div className="badge">
        <div className="portrait" />
        <div className="bars" />
        <input
          name="code"
          aria-label="Simulated code"
          placeholder="Type a code"
          autoComplete="off"
        />
      </div>
    </form>
  );
}
