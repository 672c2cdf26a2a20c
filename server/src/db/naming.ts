import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';

// Names are camel case here and snake case in PostgreSQL. Kysely's plugin copies every query and
// subquery to change them, which costs more than building it, so they change as the text is written.

class Naming extends CamelCasePlugin {
  override transformQuery({node}: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  override snakeCase(name: string): string {
    return super.snakeCase(name);
  }
}

/** Keys inside JSON columns are the organisation's own field keys. */
export const naming = new Naming({maintainNestedObjectKeys: true});

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(name: string): string {
    return super.sanitizeIdentifier(naming.snakeCase(name));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}
