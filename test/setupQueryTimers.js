const { timeoutManager } = require("@tanstack/react-query");

// A cached query holds a five-minute expiry timer, which would keep Jest running after the last test.
timeoutManager.setTimeoutProvider({
	setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
	clearTimeout: (timer) => clearTimeout(timer),
	setInterval: (callback, delayMs) => setInterval(callback, delayMs),
	clearInterval: (timer) => clearInterval(timer),
});
