import child from './child.js';
import desk from './desk.js';
import school from './school.js';
import sheets from './sheets.js';

export default { ...child, ...desk, ...school, ...sheets };
