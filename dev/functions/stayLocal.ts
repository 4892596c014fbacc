// The emulator sets K_SERVICE, which would send Google's libraries looking for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';
delete process.env.K_SERVICE;
