.barcode-scanner {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: radial-gradient(circle, #3a4757, #10161f 75%);
}

.barcode-scanner.torch {
  background: radial-gradient(circle, #8f9aa8, #1b2430 75%);
}

.barcode-scanner .badge {
  display: grid;
  justify-items: center;
  gap: 8px;
  width: 136px;
  padding: 10px 12px 8px;
  border-radius: 10px;
  background: linear-gradient(#17639f 34px, #f6f8fb 34px);
  box-shadow: 0 10px 24px #0007;
  rotate: -4deg;
}

.barcode-scanner .portrait {
  width: 44px;
  height: 44px;
  border: 3px solid #f6f8fb;
  border-radius: 50%;
  background:
    radial-gradient(circle at 50% 38%, #17639f 8px, transparent 9px),
    radial-gradient(circle at 50% 105%, #17639f 17px, transparent 18px), #bbd9f2;
}

.barcode-scanner .bars {
  width: 100%;
  height: 40px;
  background:
    repeating-linear-gradient(90deg, #101828 0 2px, transparent 2px 7px),
    repeating-linear-gradient(90deg, #101828 0 2px, transparent 2px 11px);
}

.barcode-scanner input {
  width: 100%;
  border: 0;
  background: none;
  color: #101828;
  font: 13px monospace;
  text-align: center;
}
