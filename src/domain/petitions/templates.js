import duty from '../../data/petitions/duty.json';
import leave from '../../data/petitions/leave.json';
import parenthood from '../../data/petitions/parenthood.json';
import personnel from '../../data/petitions/personnel.json';
import transfer from '../../data/petitions/transfer.json';

const TEMPLATES = [leave, duty, parenthood, transfer, personnel].flatMap(topic => topic.templates);

export const getTemplate = templateId => TEMPLATES.find(template => template.id === templateId);
