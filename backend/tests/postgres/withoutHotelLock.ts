import pg from "pg";

// Loaded into a server before its own code. Turns `lockHotel` into a plain read.

const { query } = pg.Client.prototype;

pg.Client.prototype.query = function (statement, ...rest) {
  const isLock = statement.text?.startsWith('update "hotels" set "version"');
  const text = "select id, timezone from hotels where id = $1";
  const read = { text, values: statement.values?.slice(-1) };
  return query.call(this, isLock ? read : statement, ...rest);
};
