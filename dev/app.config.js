const appConfig = require("../app.json");

// Asset paths are relative to the directory of the config that names them.
module.exports = JSON.parse(JSON.stringify(appConfig).replaceAll('"./assets/', '"../assets/'));
