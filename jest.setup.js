const failOnConsole = require('jest-fail-on-console');

failOnConsole();
