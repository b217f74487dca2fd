// firebase-functions reads all of this when it loads, so import this module first.

// As the Functions emulator does. Against the Auth emulator, the framework's own
// check would refuse revoked tokens, which in production it passes on to our code.
process.env.FIREBASE_DEBUG_MODE = 'true';
process.env.FIREBASE_DEBUG_FEATURES = JSON.stringify({
  skipTokenVerification: true,
});

// The framework writes a debug line for every request.
console.debug = () => {};
