export { createContactUrls } from './contactUrls.js';
export { groupByDaysOverdue, groupByIssueDate } from './groupDocuments.js';
