import type { ExportStore } from '../../../server/src/features/export/exportStore';
import { selectRows, type MemoryTables } from './memoryTables';

export function createMemoryExportStore(tables: MemoryTables): ExportStore {
  return {
    listRedeemedCodes: async userId => selectRows(tables.activationCodes, code => code.usedBy === userId),
    listSessions: async userId => selectRows(tables.sessions, session => session.userId === userId),
    listPosts: async userId => selectRows(tables.posts, post => post.authorId === userId),
    listComments: async userId => selectRows(tables.comments, comment => comment.authorId === userId),
    listHugs: async userId => selectRows(tables.hugs, hug => hug.userId === userId),
    listReports: async userId => selectRows(tables.reports, report => report.userId === userId),
  };
}
