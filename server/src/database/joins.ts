import { type Expression, sql, type SqlBool } from 'kysely';

/** The join condition of a composite foreign key, such as `joinById('users', 'shifts.guardId')`. */
export function joinById(joinedTable: string, foreignKey: `${string}.${string}`): Expression<SqlBool> {
  const [referringTable] = foreignKey.split('.');
  const primaryKey = sql`(${sql.ref(`${joinedTable}.orgId`)}, ${sql.ref(`${joinedTable}.id`)})`;
  return sql`${primaryKey} = (${sql.ref(`${referringTable}.orgId`)}, ${sql.ref(foreignKey)})`;
}
