export default 'Pdf';
