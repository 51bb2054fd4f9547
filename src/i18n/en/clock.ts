export default {
  location: {
    denied: {
      title: 'Location is required',
      message:
        "Allow location for Turnbloom in Settings. It's read once when you tap, and never tracked.",
    },
    servicesOff: {
      title: 'Location is turned off',
      message: 'Turn on Location Services for this phone, then try again.',
    },
    approximate: {
      title: 'Precise location is needed',
      message:
        'Your phone shares only your rough area. Turn on Precise Location for Turnbloom in Settings.',
    },
    noFix: {
      title: "Couldn't find your location",
      message: 'Turn on Wi-Fi or move near a window, then try again.',
    },
    stale: {
      title: 'Your location is out of date',
      message:
        'Your phone gave a location from earlier. Wait a few seconds, then try again.',
    },
    mocked: {
      title: 'This location is simulated',
      message: 'Turn off the app that changes your location, then try again.',
    },
  },
};
