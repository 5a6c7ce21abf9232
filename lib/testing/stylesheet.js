// Jest stands this in for every stylesheet.
module.exports = {}
