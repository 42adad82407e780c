const { configure } = require("@testing-library/react-native");

// With a cold cache, Jest transforms React Native's lazily loaded modules during a render, which takes seconds.
configure({ asyncUtilTimeout: 30_000 });
