const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

export const escapeHtml = text => text.replace(/[&<>"']/g, character => HTML_ENTITIES[character]);
