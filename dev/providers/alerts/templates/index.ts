export * from 'dev/providers/alerts/templates/countyTemplates';
export * from 'dev/providers/alerts/templates/zoneTemplates';
