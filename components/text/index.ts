export * from 'components/text/Typography';
