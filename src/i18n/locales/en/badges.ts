export const badges = {
  scan: 'Scan badge',
  instruction: 'Aim at the barcode or QR code.',
  torchOn: 'Turn on flashlight',
  torchOff: 'Turn off flashlight',
  searchByName: 'Search by name',
  unknown: {
    title: 'Unknown code “{{code}}”',
    inUnit: 'Nobody in {{unitName}} has it. Search by name, then add the code to the employee.',
    inCompany: 'No employee has it. Search by name, then add the code to the employee.',
  },
  camera: {
    denied: {
      title: 'Allow the camera to scan',
      message: 'The camera only reads the code on the badge. No picture is saved.',
      action: 'Allow camera',
    },
    blocked: {
      title: 'Camera access is off',
      message: 'Turn on the camera for Gearproof in your phone’s settings to scan badges.',
      action: 'Open settings',
    },
    unavailable: {
      title: 'The camera did not start',
      message: 'Close any other app that is using it, then try again.',
      action: 'Try again',
    },
  },
  field: {
    label: 'Badge code',
    hint: 'Only needed if the badge’s code is not the registration number.',
  },
};
