import type { Generated } from 'kysely';

export interface CommentTables {
  comments: {
    airportId: string;
    id: Generated<string>;
    recordId: string;
    authorId: string;
    body: string;
    createdAt: string;
  };
}
