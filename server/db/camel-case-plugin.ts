import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from "kysely";

/** Maps snake_case columns to camelCase keys, and leaves the keys inside JSON values as they are. */
export class CamelCaseColumnsPlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    // pg's array is reachable from V8's old generation, so rows left in it would survive until a full collection.
    const rows = result.rows.splice(0);
    const columns = Object.keys(rows[0] ?? {}).map((name) => ({ name, key: this.camelCase(name) }));
    return {
      ...result,
      rows: rows.map((row) => {
        const mappedRow: UnknownRow = {};
        for (const { name, key } of columns) mappedRow[key] = row[name];
        return mappedRow;
      }),
    };
  }
}
