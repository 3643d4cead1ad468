export const camera = {
  openSettings: 'Open Settings',
  titles: {
    denied: 'Camera access is off',
    absent: 'No camera was found',
    insecure: 'The camera needs a secure address',
    failed: 'The camera did not start',
  },
  remedies: {
    denied: 'Allow Book Box to use the camera in Settings.',
    deniedInBrowser: 'Allow the camera in this site’s settings, then reload the page.',
    absent: 'This device has none that Book Box can use.',
    insecure: 'Browsers allow it only over https.',
    failed: 'Close any other app that is using it, then open this screen again.',
  },
} as const;
