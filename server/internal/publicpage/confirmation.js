const REQUEST_TIMEOUT_MS = 30000;
// Both lengths are in canvas pixels. A shorter trace is an accidental touch, not a signature.
const STROKE_WIDTH = 7;
const MIN_INK_LENGTH = 100;

const main = document.querySelector('main');
const signatureForm = document.getElementById('signature-form');
const disputeForm = document.getElementById('dispute-form');
const placeholder = document.getElementById('signature-placeholder');
const clearButton = document.getElementById('clear-signature');
const note = document.getElementById('note');
const canvas = document.querySelector('canvas');
const context = canvas.getContext('2d');

let stroke = null;
let inkLength = 0;

function showError(form, message) {
  form.querySelector('[role="alert"]').textContent = message;
}

function setFieldBlank(field, isBlank) {
  const form = field.closest('form');
  field.setAttribute('aria-invalid', isBlank);
  showError(form, isBlank ? form.dataset.blankError : '');
}

// The canvas has a fixed size and CSS scales it, so rotating the phone keeps the signature.
function getCanvasPoint(event) {
  const bounds = canvas.getBoundingClientRect();
  const scale = canvas.width / bounds.width;
  return { x: (event.clientX - bounds.left) * scale, y: (event.clientY - bounds.top) * scale };
}

function startStroke(event) {
  if (!event.isPrimary || event.button !== 0) return;
  canvas.setPointerCapture(event.pointerId);
  const point = getCanvasPoint(event);
  stroke = { pointerId: event.pointerId, point, midpoint: point };
  context.beginPath();
  context.arc(point.x, point.y, STROKE_WIDTH / 2, 0, 2 * Math.PI);
  context.fill();
  placeholder.hidden = true;
  setFieldBlank(canvas, false);
}

// Curves between the midpoints of the samples keep a fast stroke smooth.
function extendStroke(event) {
  if (stroke?.pointerId !== event.pointerId) return;
  const point = getCanvasPoint(event);
  const midpoint = { x: (stroke.point.x + point.x) / 2, y: (stroke.point.y + point.y) / 2 };
  context.beginPath();
  context.moveTo(stroke.midpoint.x, stroke.midpoint.y);
  context.quadraticCurveTo(stroke.point.x, stroke.point.y, midpoint.x, midpoint.y);
  context.stroke();
  inkLength += Math.hypot(point.x - stroke.point.x, point.y - stroke.point.y);
  stroke = { ...stroke, point, midpoint };
}

function endStroke(event) {
  if (stroke?.pointerId !== event.pointerId) return;
  if (event.type === 'pointerup') extendStroke(event);
  stroke = null;
  clearButton.hidden = false;
}

function clearSignature() {
  context.clearRect(0, 0, canvas.width, canvas.height);
  inkLength = 0;
  placeholder.hidden = false;
  clearButton.hidden = true;
}

function setDisputeOpen(isOpen) {
  disputeForm.hidden = !isOpen;
  signatureForm.hidden = isOpen;
  (isOpen ? note : document.getElementById('open-dispute')).focus();
}

// Resolves to the notice that ends the visit, or to the message of a refusal.
async function postAnswer(action, body) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const response = await fetch(`${location.pathname}/${action}`, {
    method: 'POST',
    headers: { 'Accept-Language': document.documentElement.lang },
    body,
    signal: controller.signal,
  });
  const text = await response.text();
  if (response.headers.get('Content-Type').startsWith('application/json')) {
    return { message: JSON.parse(text).message };
  }
  return { notice: new DOMParser().parseFromString(text, 'text/html').getElementById('notice') };
}

// The form stays in place until the server has answered, so a failure loses nothing.
async function submitForm(form, action, bodyPromise) {
  const fieldset = form.querySelector('fieldset');
  fieldset.disabled = true;
  showError(form, '');
  const { notice, message } = await postAnswer(action, await bodyPromise).catch(() => ({}));
  if (notice) {
    main.replaceWith(notice);
    notice.querySelector('h1').focus();
    return;
  }
  fieldset.disabled = false;
  showError(form, message ?? main.dataset.networkError);
}

context.strokeStyle = context.fillStyle = getComputedStyle(canvas).color;
context.lineWidth = STROKE_WIDTH;
context.lineCap = 'round';
canvas.addEventListener('pointerdown', startStroke);
canvas.addEventListener('pointermove', extendStroke);
canvas.addEventListener('pointerup', endStroke);
canvas.addEventListener('pointercancel', endStroke);
clearButton.addEventListener('click', clearSignature);
note.addEventListener('input', () => setFieldBlank(note, false));
document.getElementById('open-dispute').addEventListener('click', () => setDisputeOpen(true));
document.getElementById('close-dispute').addEventListener('click', () => setDisputeOpen(false));

signatureForm.addEventListener('submit', event => {
  event.preventDefault();
  if (inkLength < MIN_INK_LENGTH) {
    setFieldBlank(canvas, true);
    return;
  }
  submitForm(signatureForm, 'signature', new Promise(resolve => canvas.toBlob(resolve)));
});

disputeForm.addEventListener('submit', event => {
  event.preventDefault();
  if (note.value.trim() === '') {
    setFieldBlank(note, true);
    note.focus();
    return;
  }
  submitForm(disputeForm, 'dispute', note.value);
});
