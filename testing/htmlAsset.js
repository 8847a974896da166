// Metro turns an asset into its numeric id.
module.exports = 1;
