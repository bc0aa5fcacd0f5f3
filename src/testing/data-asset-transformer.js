/** Under Jest, the asset ID of a `.data` file is its path, which the test asset reader opens. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
