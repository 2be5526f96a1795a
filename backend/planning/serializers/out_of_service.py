from core.serializers import RECORD_FIELDS, RecordSerializer
from planning.models import OutOfServicePeriod
from planning.serializers.fields import DatePeriodValidation, build_vessel_field


class OutOfServicePeriodSerializer(DatePeriodValidation, RecordSerializer[OutOfServicePeriod]):
    vessel_id = build_vessel_field()

    class Meta:
        model = OutOfServicePeriod
        fields = [*RECORD_FIELDS, "vessel_id", "start_date", "end_date", "note"]
